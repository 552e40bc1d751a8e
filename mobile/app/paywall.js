export { PaywallScreen as default } from '@/src/components/frame/laterParts'
