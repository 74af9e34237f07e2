export { RecordListScreen as default } from "@/features/records";
