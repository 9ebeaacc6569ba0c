export { EsimStoreScreen as default } from "@/presentation/esims/screens/EsimStoreScreen";
