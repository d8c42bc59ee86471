// Global setup picks the ports and passes the URLs to the test workers through the environment.

type ServiceName = "api" | "nexus" | "preview";

function getVariableName(serviceName: ServiceName): string {
  return `E2E_${serviceName.toUpperCase()}_URL`;
}

export function setServiceUrl(serviceName: ServiceName, url: string): void {
  process.env[getVariableName(serviceName)] = url;
}

export function getServiceUrl(serviceName: ServiceName): string {
  const url = process.env[getVariableName(serviceName)];
  if (!url) throw new Error(`${getVariableName(serviceName)} is unset: global setup has not run.`);
  return url;
}
