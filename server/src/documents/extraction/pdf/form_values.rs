//! Values of filled form fields, which are not drawn when they lack an appearance stream.

use hayro::hayro_syntax::{
    object::{
        Array, Dict, Name,
        dict::keys::{ANNOTS, F, PARENT, SUBTYPE, V, WIDGET},
    },
    page::Page,
};

use super::text_string::read_text_string;

const HIDDEN_FLAG: u32 = 1 << 1;
const NO_VIEW_FLAG: u32 = 1 << 5;

/// Appends, one per line, each value of a visible field on `page` that `page_text` lacks.
pub fn append_form_values(page: &Page, page_text: &mut String) {
    let Some(annotations) = page.raw().get::<Array>(ANNOTS) else {
        return;
    };
    let values = annotations
        .filter_iter::<Dict>()
        .filter(is_visible_widget)
        .filter_map(|widget| read_field_value(&widget));
    for value in values {
        if !page_text.contains(&value) {
            page_text.push('\n');
            page_text.push_str(&value);
        }
    }
}

fn is_visible_widget(annotation: &Dict) -> bool {
    let flags = annotation.get::<u32>(F).unwrap_or(0);
    annotation.get::<Name>(SUBTYPE).as_deref() == Some(WIDGET)
        && flags & (HIDDEN_FLAG | NO_VIEW_FLAG) == 0
}

fn read_field_value(widget: &Dict) -> Option<String> {
    read_text_string(widget, V).or_else(|| read_text_string(&widget.get::<Dict>(PARENT)?, V))
}
