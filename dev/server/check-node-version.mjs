// Plain JavaScript, because the Node versions that this rejects cannot load TypeScript.
const MINIMUM_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < MINIMUM_MAJOR_VERSION) {
  console.error(`Node ${process.versions.node} is too old. Install Node ${MINIMUM_MAJOR_VERSION}, then run npm ci.`);
  process.exit(1);
}
