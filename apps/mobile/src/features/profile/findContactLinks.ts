const emailAddressPattern = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/;
/** Only the international format, because a bare number may be an extension or a room. */
const phoneNumberPattern = /\B\+\d([ -]?\d){6,14}/;

export type ContactLink = { channel: "email" | "phone"; address: string; url: string };

/** Returns the first e-mail address and the first phone number in supportContact. */
export function findContactLinks(supportContact = ""): ContactLink[] {
  const links: ContactLink[] = [];
  const emailAddress = emailAddressPattern.exec(supportContact)?.[0];
  const phoneNumber = phoneNumberPattern.exec(supportContact)?.[0];
  if (emailAddress)
    links.push({ channel: "email", address: emailAddress, url: `mailto:${emailAddress}` });
  if (phoneNumber)
    links.push({
      channel: "phone",
      address: phoneNumber,
      url: `tel:${phoneNumber.replace(/[ -]/g, "")}`,
    });
  return links;
}
