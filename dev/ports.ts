export const PROJECT_ID = "demo-saltbush";
export const LOOPBACK_HOST = "127.0.0.1";

export type Ports = ReturnType<typeof getPorts>;

/** Returns every port of one dev stack. Stacks with different offsets can run side by side. */
export function getPorts(offset: number) {
  return {
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebsocket: 9150 + offset,
    functions: 5001 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    smtp: 2525 + offset,
    inbox: 8025 + offset,
    identity: 8026 + offset,
    phone: 8081 + offset,
    preview: 8082 + offset,
  };
}
