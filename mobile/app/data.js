export { DataScreen as default } from '@/src/components/frame/laterParts'
