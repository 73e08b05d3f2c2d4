import { stackLayout } from '../../dev/stack/layout.js';

const port = process.env.TALLYDOOR_TEST_PORT ?? 4800;

/** The tests' own stack, which leaves that of `npm run dev` alone. */
export const layout = stackLayout({ name: `test-${port}`, port });

Object.assign(process.env, layout.env);
