export { RecordEntryScreen as default } from "@/features/records";
