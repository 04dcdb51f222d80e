export { FailedWriteNotice } from "./FailedWriteNotice";
