export { Attachments } from "./Attachments";
export { formatFileSize, getFileTile } from "./fileDisplay";
export { TransferRow } from "./TransferRow";
export { useFileTransfer } from "./useFileTransfer";
