import 'react-native-get-random-values';
import { registerApp } from '../../src/registerApp';
import { createPhoneServices } from './createPhoneServices';

registerApp(createPhoneServices());
