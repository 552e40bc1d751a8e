export { ManageListsScreen as default } from '@/src/components/frame/laterParts'
