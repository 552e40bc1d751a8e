import { openDatabaseAsync } from 'expo-sqlite'

export const connect = () => openDatabaseAsync('options-volume-chart.db')
