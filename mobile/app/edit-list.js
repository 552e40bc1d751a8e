export { EditListScreen as default } from '@/src/components/watchlists/EditListScreen'
