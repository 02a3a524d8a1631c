use crate::{locale::Locale, mail::Mail};

pub fn build_invite_mail(owner_email: &str, locale: Locale) -> Mail<'_> {
    match locale {
        Locale::English => Mail {
            locale,
            subject: "You’re invited to a team on Khayal",
            introduction: "You’re invited to share a Khayal Business plan with:",
            value: owner_email,
            note: "Open Khayal and sign in with this email address to accept or decline. \
                   The invite expires in 7 days. The team’s owner sees how many credits you use, \
                   never your chats or creations.",
        },
        Locale::Urdu => Mail {
            locale,
            subject: "خیال پر ٹیم میں شامل ہونے کی دعوت",
            introduction: "آپ کو خیال کے بزنس پلان میں شامل ہونے کی دعوت ان کی طرف سے ملی ہے:",
            value: owner_email,
            note: "دعوت قبول یا مسترد کرنے کے لیے خیال کھولیں اور اسی ای میل سے سائن اِن کریں۔ \
                   دعوت 7 دن میں ختم ہو جائے گی۔ ٹیم کے مالک کو صرف آپ کے استعمال شدہ کریڈٹس نظر آتے ہیں، \
                   آپ کی چیٹس یا تخلیقات نہیں۔",
        },
    }
}
