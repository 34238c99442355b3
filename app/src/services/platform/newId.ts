// Hermes has no `crypto.getRandomValues`, and uuid looks for it on first use.
import 'react-native-get-random-values';
import {v4} from 'uuid';

export const newId = (): string => v4();
