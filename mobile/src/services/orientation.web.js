/** A page cannot turn the screen, so the chart fills the window as it is. */
export const holdLandscape = () => () => {}
