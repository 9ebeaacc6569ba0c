import type { ReactNode } from "react";
import { useTexts } from "../../hooks/useTexts";
import { commonTexts } from "../common.texts";
import { Icon } from "../Icon";
import { InputBox, type InputBoxProps } from "./InputBox";

export function SearchBox(props: Partial<InputBoxProps>): ReactNode {
  const { search } = useTexts(commonTexts);
  return (
    <InputBox
      label={search}
      placeholder={props.label ?? search}
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" color="muted" size={20} />}
      {...props}
    />
  );
}
