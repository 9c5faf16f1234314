import { registerRootComponent } from 'expo';

import { bootPhone } from './phone/phone';
import { PhonePage } from './phone/PhonePage';

const phonePromise = bootPhone();

registerRootComponent(() => <PhonePage phonePromise={phonePromise} />);
