export { AlertsScreen as default } from '@/src/components/alerts/AlertsScreen'
