export { ContractScreen as default } from '@/src/components/contract/ContractScreen'
