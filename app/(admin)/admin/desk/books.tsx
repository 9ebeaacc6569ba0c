export { BooksScreen as default } from "@/presentation/desk/screens/BooksScreen";
