//! Sign-in code mail.

use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::auth::code::{CODE_LIFETIME_MINUTES, SignInCode};
use crate::auth::email::EmailAddress;
use crate::sync::records::Language;

/// Below the app's request timeout of 15 seconds.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_code(
        &self,
        recipient: &EmailAddress,
        language: Language,
        code: &SignInCode,
    ) -> anyhow::Result<()>;
}

pub struct MailConfig {
    pub smtp_url: String,
    pub sender: Mailbox,
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: MailConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)?.build();
        Ok(Self {
            transport,
            sender: config.sender,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_code(
        &self,
        recipient: &EmailAddress,
        language: Language,
        code: &SignInCode,
    ) -> anyhow::Result<()> {
        let (subject, body) = compose_text(language, code.as_str());
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.to_address().into())
            .subject(subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(body)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("SMTP timeout")?
            .map_err(redact_error)?;
        Ok(())
    }
}

/// Drops the text of an SMTP reply, which often quotes the recipient.
fn redact_error(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(status) => anyhow!("SMTP server replied with status {status}"),
        None if error.is_response() => anyhow!("SMTP server sent a malformed reply"),
        None => error.into(),
    }
}

/// Returns the subject and the body.
fn compose_text(language: Language, code: &str) -> (String, String) {
    let minutes = CODE_LIFETIME_MINUTES;
    match language {
        Language::En => (
            format!("{code} is your Senda code"),
            format!(
                "Enter this code in Senda to link your phone:\n\n{code}\n\n\
                 It works once, for the next {minutes} minutes. Don’t share it with anyone.\n\
                 If you didn’t ask for it, you can ignore this message.\n"
            ),
        ),
        Language::Es => (
            format!("{code} es tu código de Senda"),
            format!(
                "Escribe este código en Senda para vincular tu teléfono:\n\n{code}\n\n\
                 Sirve una sola vez, durante los próximos {minutes} minutos. No lo compartas con nadie.\n\
                 Si no lo has pedido, puedes ignorar este mensaje.\n"
            ),
        ),
        Language::Ca => (
            format!("{code} és el teu codi de Senda"),
            format!(
                "Escriu aquest codi a Senda per enllaçar el teu telèfon:\n\n{code}\n\n\
                 Serveix una sola vegada, durant els propers {minutes} minuts. No el comparteixis amb ningú.\n\
                 Si no l’has demanat, pots ignorar aquest missatge.\n"
            ),
        ),
    }
}
