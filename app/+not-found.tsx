export { NotFoundScreen as default } from "@/presentation/root/NotFoundScreen";
