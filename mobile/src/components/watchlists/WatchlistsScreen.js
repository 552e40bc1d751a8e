export const WatchlistsScreen = () => null
