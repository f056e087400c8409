import { useState } from "react";
import CodeConfirmForm from "./CodeConfirmForm";
import CodeRequestForm from "./CodeRequestForm";

/** The two steps shared by sign-up and password reset: request a code, then confirm it. */
export default function EmailCodeFlow({ purpose, title, endpointName, submitLabel }) {
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleSent(sentEmail) {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  if (!isCodeSent)
    return (
      <CodeRequestForm purpose={purpose} title={title} initialEmail={email} onSent={handleSent} />
    );
  return (
    <CodeConfirmForm
      email={email}
      purpose={purpose}
      endpointName={endpointName}
      submitLabel={submitLabel}
      onChangeEmail={() => setIsCodeSent(false)}
    />
  );
}
