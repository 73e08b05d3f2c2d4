import { LANGUAGES } from '@tallydoor/functions/domain/languages';
import { useDispatch, useSelector } from 'react-redux';
import { preferenceChosen } from '../../redux/deviceSlice';
import { deviceLanguages } from '../../services/device.service';

const defaultLanguage = () =>
  deviceLanguages().find((code) => LANGUAGES.includes(code)) ?? LANGUAGES[0];

export function usePreferences() {
  const dispatch = useDispatch();
  return {
    appearance: useSelector((state) => state.device.appearance),
    language: useSelector((state) => state.device.language) ?? defaultLanguage(),
    choose: (preference) => dispatch(preferenceChosen(preference)),
  };
}
