export { AlertsScreen as default } from '@/src/components/frame/laterParts'
