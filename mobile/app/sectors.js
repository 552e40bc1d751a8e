export { SectorsScreen as default } from '@/src/components/frame/laterParts'
