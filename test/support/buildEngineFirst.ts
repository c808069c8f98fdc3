import { buildEngine } from '../../dev/host/buildEngine';

/** Compiles once, before test files that run in parallel would each start to. */
export default function buildEngineFirst() {
  buildEngine();
}
