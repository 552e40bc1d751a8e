export { ContractScreen as default } from '@/src/components/frame/laterParts'
