export { StaffOnly as default } from "@/presentation/admin/components/StaffOnly";
