export { EditListScreen as default } from '@/src/components/frame/laterParts'
