import { ACCEPTANCE_CHECKS } from '../support/acceptance-checks';
import { test } from '../support/browser';

for (const { name, run } of ACCEPTANCE_CHECKS) test(name, ({ app }) => run(app));
