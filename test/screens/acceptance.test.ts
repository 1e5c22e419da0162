import { ACCEPTANCE_CHECKS } from '../support/acceptance-checks';
import { phone } from '../support/phone';

test.each(ACCEPTANCE_CHECKS)('$name', ({ run }) => run(phone));
