import { INVITE_LIFETIME_DAYS } from '@palmtill/domain';

/**
 * Builds the nodemailer message, in both languages because the recipient's is unknown. It is plain
 * text, so the store's and the owner's names cannot become markup.
 */
export function buildInviteMail({ mailFrom, publicUrl }, { email, code, storeName, owner }) {
  const link = `${publicUrl}/join#code=${code}`;
  const groupedCode = code.match(/.{4}/g).join('-');
  const paragraphs = [
    `${owner.name}（${owner.email}）邀請您在掌中櫃擔任「${storeName}」的收銀員。`,
    `請在手機上開啟下方連結，並以 Google 帳號 ${email} 登入。邀請在 ${INVITE_LIFETIME_DAYS} 天內有效。`,
    `${owner.name} (${owner.email}) has invited you to be a cashier at ${storeName} on Palmtill.`,
    `Open the link on your phone within ${INVITE_LIFETIME_DAYS} days, and sign in with the Google account ${email}.`,
    link,
    `邀請碼 Invite code: ${groupedCode}`,
  ];
  return {
    from: { name: '掌中櫃 Palmtill', address: mailFrom },
    to: email,
    subject: `邀請您加入「${storeName}」 Join ${storeName} on Palmtill`,
    text: paragraphs.join('\n\n'),
    textEncoding: 'base64',
  };
}
