export { ScannersScreen as default } from '@/src/components/frame/laterParts'
