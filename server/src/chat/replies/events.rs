//! The server-sent events of a reply.

use axum::response::sse::Event;
use serde::Serialize;
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{ObjectBuilder, OneOfBuilder, Ref, RefOr, Schema, Type},
};

use super::ReplyContent;
use crate::{
    chat::messages::{Message, MessageRow},
    media_files,
};

/// Serializes as the event's `data`.
#[derive(Serialize)]
#[serde(untagged)]
pub enum ReplyEvent {
    Start(Box<StartEvent>),
    Delta(DeltaEvent),
    Audio(AudioEvent),
    End(Box<EndEvent>),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartEvent {
    user_message: Message,
    /// Its text is empty, also in a resumed stream.
    pub assistant_message: Message,
    credit_balance: i32,
}

/// Text to append to the reply.
#[derive(Serialize, ToSchema)]
pub struct DeltaEvent {
    text: String,
}

/// One spoken sentence of a voice turn.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AudioEvent {
    segment_index: usize,
    url: String,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EndEvent {
    /// Replaces the streamed reply.
    pub message: Message,
    pub credit_balance: i32,
}

impl ReplyEvent {
    pub fn into_sse_event(self) -> Result<Event, axum::Error> {
        let name = match self {
            Self::Start(_) => "start",
            Self::Delta(_) => "delta",
            Self::Audio(_) => "audio",
            Self::End(_) => "end",
        };
        Event::default().event(name).json_data(self)
    }
}

/// OpenAPI describes a whole server-sent event, in which `data` is a string of JSON.
impl PartialSchema for ReplyEvent {
    fn schema() -> RefOr<Schema> {
        OneOfBuilder::new()
            .item(build_event_schema::<StartEvent>("start"))
            .item(build_event_schema::<DeltaEvent>("delta"))
            .item(build_event_schema::<AudioEvent>("audio"))
            .item(build_event_schema::<EndEvent>("end"))
            .into()
    }
}

impl ToSchema for ReplyEvent {
    fn schemas(schemas: &mut Vec<(String, RefOr<Schema>)>) {
        register_schema::<StartEvent>(schemas);
        register_schema::<DeltaEvent>(schemas);
        register_schema::<AudioEvent>(schemas);
        register_schema::<EndEvent>(schemas);
    }
}

fn build_event_schema<Data: ToSchema>(event_name: &str) -> ObjectBuilder {
    let event = ObjectBuilder::new()
        .schema_type(Type::String)
        .enum_values(Some([event_name]));
    let data = ObjectBuilder::new()
        .schema_type(Type::String)
        .content_media_type("application/json")
        .content_schema(Some(Ref::from_schema_name(Data::name())));
    ObjectBuilder::new()
        .property("event", event)
        .required("event")
        .property("data", data)
        .required("data")
}

fn register_schema<Data: ToSchema>(schemas: &mut Vec<(String, RefOr<Schema>)>) {
    schemas.push((Data::name().into(), Data::schema()));
    Data::schemas(schemas);
}

impl StartEvent {
    pub fn new(prompt: MessageRow, mut reply: MessageRow, credit_balance: i32) -> Self {
        reply.text.clear();
        Self {
            user_message: prompt.into(),
            assistant_message: reply.into(),
            credit_balance,
        }
    }
}

/// How much of a reply one subscriber has received.
#[derive(Default)]
pub struct ContentCursor {
    text_offset: usize,
    segment_count: usize,
}

impl ContentCursor {
    /// Returns the events for the content after the cursor, and advances the cursor.
    pub fn read_events(&mut self, content: &ReplyContent) -> Vec<ReplyEvent> {
        let mut events = Vec::new();
        let text = content.text.get(self.text_offset..).unwrap_or_default();
        if !text.is_empty() {
            self.text_offset += text.len();
            events.push(ReplyEvent::Delta(DeltaEvent {
                text: text.to_owned(),
            }));
        }
        for file_name in content
            .audio_segment_file_names
            .iter()
            .skip(self.segment_count)
        {
            let url = media_files::build_url(file_name);
            events.push(ReplyEvent::Audio(AudioEvent {
                segment_index: self.segment_count,
                url,
            }));
            self.segment_count += 1;
        }
        events
    }
}
