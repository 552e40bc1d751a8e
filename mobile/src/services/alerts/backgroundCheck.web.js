// A browser runs nothing once its tab is closed. While the tab is only hidden, the watcher goes on polling.
export const setBackgroundCheck = async () => {}
