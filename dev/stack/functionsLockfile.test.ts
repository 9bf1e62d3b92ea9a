import { extractFunctionsLockfile, type Lockfile } from './functionsLockfile';

const ROOT_LOCKFILE: Lockfile = {
  lockfileVersion: 3,
  packages: {
    '': { version: '1.0.0' },
    functions: { version: '2.0.0' },
    'functions/node_modules/nodemailer': { version: '11.0.0' },
    'node_modules/@corsia/functions': { link: true },
    'node_modules/nodemailer': { version: '7.0.0' },
    'node_modules/pdfkit': { version: '0.20.0' },
    'node_modules/react': { version: '19.0.0' },
  },
};

test('keeps only the workspace and its dependencies', () => {
  const lockfile = extractFunctionsLockfile(ROOT_LOCKFILE, [
    '',
    'node_modules/@corsia/functions',
    'node_modules/pdfkit',
  ]);

  expect(lockfile).toEqual({
    lockfileVersion: 3,
    packages: {
      '': { version: '2.0.0' },
      'node_modules/pdfkit': { version: '0.20.0' },
    },
  });
});

test("uses the workspace's own copy of a package, not the root's", () => {
  const { packages } = extractFunctionsLockfile(ROOT_LOCKFILE, [
    'functions/node_modules/nodemailer',
  ]);

  expect(packages['node_modules/nodemailer']).toEqual({ version: '11.0.0' });
});

test('throws when both copies of a package are dependencies', () => {
  expect(() =>
    extractFunctionsLockfile(ROOT_LOCKFILE, [
      'functions/node_modules/nodemailer',
      'node_modules/nodemailer',
    ]),
  ).toThrow('needs node_modules/nodemailer at both 11.0.0 and 7.0.0');
});
