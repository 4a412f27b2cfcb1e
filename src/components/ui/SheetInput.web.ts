// The sheet library's own input throws on blur in a browser, which has no keyboard for it to avoid anyway.
export { TextInput as SheetInput } from 'react-native';
