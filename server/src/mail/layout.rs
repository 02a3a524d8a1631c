//! The one layout of Khayal's mails: a sentence, a prominent value and a note.

use crate::locale::Locale;

/// Only `value` can hold user input, so no user input reaches a header.
pub struct Mail<'a> {
    pub locale: Locale,
    pub subject: &'static str,
    pub introduction: &'static str,
    /// A code or an address, displayed left-to-right in both languages.
    pub value: &'a str,
    pub note: &'static str,
}

impl Mail<'_> {
    pub(super) fn render_text(&self) -> String {
        format!("{}\n\n{}\n\n{}\n", self.introduction, self.value, self.note)
    }

    pub(super) fn render_html(&self) -> String {
        let (language, direction, line_height, product_name) = match self.locale {
            Locale::Urdu => ("ur", "rtl", 2.2, "خیال"),
            Locale::English => ("en", "ltr", 1.5, "Khayal"),
        };
        format!(
            include_str!("layout.html"),
            language = language,
            direction = direction,
            line_height = line_height,
            product_name = product_name,
            introduction = self.introduction,
            value = escape_html(self.value),
            note = self.note,
        )
    }
}

fn escape_html(text: &str) -> String {
    text.replace('&', "&amp;")
        .replace('<', "&lt;")
        .replace('>', "&gt;")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escapes_markup_in_value() {
        let mail = Mail {
            locale: Locale::English,
            subject: "Subject",
            introduction: "Introduction",
            value: "<b>a&copy</b>",
            note: "Note",
        };

        assert!(mail.render_html().contains("&lt;b&gt;a&amp;copy&lt;/b&gt;"));
    }
}
