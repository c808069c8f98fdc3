export interface HostAddress {
  port: number;
  token: string;
}

/** The address goes in the fragment, which a browser sends to no server. */
export const folderPreviewUrl = (previewUrl: string, { port, token }: HostAddress) =>
  `${previewUrl}/#${new URLSearchParams({ host: String(port), token })}`;

export function hostAddressIn(fragment: string): HostAddress | null {
  const { host, token } = Object.fromEntries(new URLSearchParams(fragment.slice(1)));
  return host && token ? { port: Number(host), token } : null;
}
