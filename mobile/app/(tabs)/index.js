export { WatchlistsScreen as default } from '@/src/components/watchlists/WatchlistsScreen'
