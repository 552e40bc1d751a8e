import Toast from 'react-native-toast-message'

/** An in-app banner. `tone` is 'info', 'success' or 'error'. */
export const showToast = ({ tone = 'info', title, message, onPress, seconds = 5 }) =>
  Toast.show({
    type: 'banner',
    text1: title,
    text2: message,
    visibilityTime: seconds * 1000,
    props: { tone, onPress },
  })
