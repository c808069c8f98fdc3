export function leavesLoopback(address) {
  const { protocol, hostname } = new URL(address);
  return (
    !['data:', 'blob:'].includes(protocol) &&
    !['127.0.0.1', 'localhost', '[::1]'].includes(hostname)
  );
}

/** Collects uncaught errors and requests to other machines, from every page and worker. */
export function watchForFaults(context) {
  const faults = [];
  const check = (request) => {
    if (leavesLoopback(request.url())) faults.push(`A request left loopback: ${request.url()}`);
  };
  context.on('request', check);
  context.on('page', (page) => page.on('websocket', check));
  context.on('weberror', (fault) => faults.push(fault.error().stack || fault.error().message));
  return faults;
}
