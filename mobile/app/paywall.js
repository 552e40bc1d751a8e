export { PaywallScreen as default } from '@/src/components/plan/PaywallScreen'
