export { DataScreen as default } from '@/src/components/data/DataScreen'
