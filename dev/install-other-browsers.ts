import { execSync } from 'node:child_process';

import { missingPackages } from './other-browsers';

const packages = missingPackages().join(' ');

if (packages) {
	const asRoot = process.getuid?.() === 0 ? '' : 'sudo ';
	const apt = `${asRoot}env DEBIAN_FRONTEND=noninteractive apt-get -qq -o Acquire::Retries=3 -o DPkg::Lock::Timeout=300`;
	execSync(`${apt} update && ${apt} install -y ${packages}`, { stdio: 'inherit' });
}
