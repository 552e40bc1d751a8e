export { ManageListsScreen as default } from '@/src/components/watchlists/ManageListsScreen'
