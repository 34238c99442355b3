// Runs on a bare Hermes engine, in New Zealand's zone. `scripts/check-phones.js` bundles it and looks for "passed".
import './globals';
import {checkRules} from './rules';
import {checkStore} from './store';

Promise.resolve()
  .then(checkRules)
  .then(checkStore)
  .then(
    () => print('passed'),
    error => print(error.stack),
  );
