// A browser has no such setting; the lock's own cover hides a tab that is out of sight.
export const hideInAppSwitcher = async () => {}
