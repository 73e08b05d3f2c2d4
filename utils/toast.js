import Toast from 'react-native-toast-message';

export const showToast = (tone, title, { message, onPress } = {}) =>
  Toast.show({
    type: 'tinted',
    text1: title,
    text2: message,
    props: { tone },
    visibilityTime: tone === 'success' ? 3000 : 6000,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
