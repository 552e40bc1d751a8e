export const AddToListSheet = () => null
