/** A phone has nothing to drop files from. */
export const useFileDrop = () => ({ canDrop: false, isOver: false })
