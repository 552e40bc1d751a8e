export { SettingsScreen as default } from '@/src/components/frame/laterParts'
