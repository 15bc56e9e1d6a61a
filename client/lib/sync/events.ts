export { downloadEvents } from "./event-download";
export { failUnsentEvents } from "./event-outbox";
export { uploadEvents } from "./event-upload";
