import 'intl-pluralrules';
import { install } from 'react-native-quick-crypto';

// Hermes has neither plural rules, which i18next needs, nor `crypto`, which uuid needs.
install();
