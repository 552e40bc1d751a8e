// The system may start the app for the background task alone, and then no route is ever loaded.
import '@/src/services/alerts/backgroundCheck'
import 'expo-router/entry'
